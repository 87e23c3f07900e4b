import { router } from 'expo-router';

/** rowId identifies the row whose drug is replaced. An unused rowId adds a row. */
export function openDrugPicker(rowId: number): void {
  router.navigate({ pathname: '/drug-picker', params: { rowId } });
}
