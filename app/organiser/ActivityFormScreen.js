import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Screen from '../common/components/Screen.js';
import useServices from '../common/hooks/useServices.js';
import { spacing } from '../common/theme.js';
import AnchoredScrollView from './components/AnchoredScrollView.js';
import ConfirmDialog from './components/ConfirmDialog.js';
import ConflictDialog from './components/ConflictDialog.js';
import EditorFooter from './components/EditorFooter.js';
import FieldSections from './components/FieldSections.js';
import PhotoSection from './components/PhotoSection.js';
import RemovalButtons from './components/RemovalButtons.js';
import RestoredBanner from './components/RestoredBanner.js';
import ScheduleSection from './components/ScheduleSection.js';
import StatusBadge from './components/StatusBadge.js';
import useEditorActions from './hooks/useEditorActions.js';
import useEditorPhoto from './hooks/useEditorPhoto.js';
import useErrorScroll from './hooks/useErrorScroll.js';
import { getBadgeStatus } from './utils/getBadgeStatus.js';

function getEditorMode({ activity, form }) {
  if (activity) return 'edit';
  return form.getValues('sourceSchedule') ? 'duplicate' : 'create';
}

export default function ActivityFormScreen({ editor }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { scrollToFirstError, ...scrollProps } = useErrorScroll(editor.form);
  const actions = useEditorActions(editor, scrollToFirstError);
  const photo = useEditorPhoto(editor);
  const [actionToConfirm, setActionToConfirm] = useState(null);
  const { activity } = editor;
  const mode = getEditorMode(editor);
  // Text typed during a save would be dropped when the editor closes.
  const isLocked = Boolean(actions.activeRequest);

  function handleConfirm() {
    setActionToConfirm(null);
    if (actionToConfirm === 'delete') actions.delete();
    else editor.close();
  }

  const statusBadge = activity && (
    <View style={styles.status}>
      <StatusBadge status={getBadgeStatus(activity, clock.now())} />
    </View>
  );

  return (
    <Screen title={t(`organiser.editor.${mode}Title`)} exitButton="back" actions={statusBadge}>
      <AnchoredScrollView
        {...scrollProps}
        aria-hidden={isLocked}
        style={[styles.sections, isLocked && styles.locked]}
      >
        <RestoredBanner editor={editor} onDiscard={() => setActionToConfirm('discard')} />
        {mode === 'duplicate' && <ScheduleSection editor={editor} />}
        <PhotoSection photo={photo} />
        <FieldSections editor={editor} hasSchedule={mode !== 'duplicate'} />
        <RemovalButtons
          editor={editor}
          isDeleting={actions.activeRequest?.type === 'delete'}
          onDiscard={() => setActionToConfirm('discard')}
          onDelete={() => setActionToConfirm('delete')}
        />
      </AnchoredScrollView>
      <EditorFooter
        activity={activity}
        actions={actions}
        isConvertingPhoto={photo.step === 'converting'}
      />
      {actionToConfirm && (
        <ConfirmDialog
          action={actionToConfirm}
          onConfirm={handleConfirm}
          onDismiss={() => setActionToConfirm(null)}
        />
      )}
      {actions.conflictingActivity && (
        <ConflictDialog values={editor.form.getValues()} actions={actions} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { marginRight: spacing.sm },
  sections: { gap: spacing.xxl },
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
