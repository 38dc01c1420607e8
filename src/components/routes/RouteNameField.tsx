import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { isValidName, MAX_NAME_LENGTH, normalizeName } from '../../utils/names';
import TextField from '../common/TextField';

interface RouteNameFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  value: string;
  onChangeText: (value: string) => void;
  /** An empty name is an error only once the form has been submitted. A long one is at once. */
  isSubmitted: boolean;
}

/** Shows the error for a value that fails isValidName. */
export default function RouteNameField({
  value,
  isSubmitted,
  ...inputProps
}: RouteNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasError = !isValidName(value) && (isSubmitted || normalizeName(value) !== '');
  return (
    <TextField
      {...inputProps}
      label={t('routes.name.label')}
      value={value}
      error={hasError ? t('routes.name.invalid', { maxLength: MAX_NAME_LENGTH }) : null}
    />
  );
}
