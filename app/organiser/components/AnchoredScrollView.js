import { StyleSheet, View } from 'react-native';

import ScreenScrollView from '../../common/components/ScreenScrollView.js';
import { spacing } from '../../common/theme.js';
import { FieldAnchorContext } from './FieldAnchor.js';

/** The scrolling body of a form with FieldAnchors. It takes the refs and anchors of useErrorScroll. */
export default function AnchoredScrollView({
  scrollViewRef,
  contentRef,
  anchors,
  style,
  children,
  ...viewProps
}) {
  return (
    <ScreenScrollView ref={scrollViewRef} disableScrollOnKeyboardHide>
      <View ref={contentRef} collapsable={false} style={[styles.content, style]} {...viewProps}>
        <FieldAnchorContext value={anchors}>{children}</FieldAnchorContext>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
