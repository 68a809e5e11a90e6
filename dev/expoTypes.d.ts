/// <reference types="expo/types/global" />
