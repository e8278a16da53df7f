import { REPORT_REASONS } from '@cercavila/functions/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Field from '../../common/components/Field.js';
import ListGroup from '../../common/components/ListGroup.js';
import ListRow from '../../common/components/ListRow.js';
import { colors } from '../../common/theme.js';

export default function ReportReasonField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <Field
      role="radiogroup"
      label={t('activity.report.reason')}
      errorKey={fieldState.error?.message}
    >
      <ListGroup>
        {REPORT_REASONS.map((reason) => {
          const isSelected = reason === field.value;
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
              color={isSelected ? colors.accentText : undefined}
              label={t(`activity.report.reasons.${reason}`)}
              trailingIcon={null}
              onPress={() => field.onChange(reason)}
            />
          );
        })}
      </ListGroup>
    </Field>
  );
}
