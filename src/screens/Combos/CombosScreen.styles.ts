import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  input: { flex: 1 },
  addButton: { flexGrow: 0, paddingHorizontal: 22 },
  deleteButton: { marginRight: -8 },
});
