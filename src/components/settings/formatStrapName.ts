import { t } from '../../i18n';
import type { BluetoothDevice } from '../../types/profile';

const ID_SUFFIX_LENGTH = 5;

/** The end of the id tells straps without a name apart. */
export function formatStrapName({ id, name }: BluetoothDevice): string {
  return name ?? t('sensors.strap.unnamed', { idSuffix: id.slice(-ID_SUFFIX_LENGTH) });
}
