import { useTranslation } from 'react-i18next';

import FormTextField from '../../common/components/FormTextField.js';
import FieldAnchor from './FieldAnchor.js';

/** The editor's text field `name`, with its label and its FieldAnchor. */
export default function EditorTextField({ name, FieldComponent = FormTextField, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FieldAnchor name={name}>
      <FieldComponent name={name} label={t(`organiser.fields.${name}`)} {...fieldProps} />
    </FieldAnchor>
  );
}
