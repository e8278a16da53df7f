import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../common/components/AppText.js';
import Button from '../../../common/components/Button.js';
import Section from '../../../common/components/Section.js';
import { colors, spacing } from '../../../common/theme.js';

// A text of this length exceeds COLLAPSED_LINE_COUNT on the widest phone.
const MAX_UNCOLLAPSED_LENGTH = 600;
const COLLAPSED_LINE_COUNT = 8;

export default function DetailDescription({ description }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = description.length > MAX_UNCOLLAPSED_LENGTH;
  const isCollapsed = isLong && !isExpanded;
  if (!description) return null;

  return (
    <Section title={t('activity.detail.description')}>
      <AppText
        selectable={!isCollapsed}
        color={colors.textBody}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </AppText>
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'activity.detail.readLess' : 'activity.detail.readMore')}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.md, paddingHorizontal: 0 },
});
