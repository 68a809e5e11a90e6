export const API_ROUTES = {
  generate: '/v1/generate',
  transcribe: '/v1/transcribe',
  analytics: '/v1/analytics',
  crash: '/v1/crash',
  health: '/health',
} as const;
