import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import ButtonRow from './ButtonRow.js';

// `action` names a function of useEditorActions.
const BUTTONS_BY_STATUS = {
  draft: [
    { action: 'save', labelName: 'saveDraft', variant: 'secondary' },
    { action: 'publish', labelName: 'publish', variant: 'primary' },
  ],
  published: [
    { action: 'unpublish', labelName: 'unpublish', variant: 'secondary' },
    { action: 'save', labelName: 'saveChanges', variant: 'primary' },
  ],
  unpublished: [
    { action: 'save', labelName: 'saveChanges', variant: 'secondary' },
    { action: 'publish', labelName: 'publish', variant: 'primary' },
  ],
};

export default function EditorButtons({ status = 'draft', actions, disabled }) {
  const { t } = useTranslation();
  const { activeRequest } = actions;
  const activeAction = activeRequest?.body?.shouldPublish ? 'publish' : activeRequest?.type;
  const buttons = BUTTONS_BY_STATUS[status];
  // The active button takes the whole row, which its spinner could otherwise make wrap.
  const activeButton = buttons.find(({ action }) => action === activeAction);
  return (
    <ButtonRow>
      {(activeButton ? [activeButton] : buttons).map(({ action, labelName, variant }) => (
        <Button
          key={action}
          label={t(`organiser.editor.${labelName}`)}
          variant={variant}
          isLoading={action === activeAction}
          disabled={disabled || Boolean(activeRequest)}
          onPress={actions[action]}
        />
      ))}
    </ButtonRow>
  );
}
