import Button from '@cercavila/app/common/components/Button.js';
import { colors, spacing } from '@cercavila/app/common/theme.js';
import { StyleSheet, Text, View } from 'react-native';

/** Requests nothing. Its buttons emit the events with which a real page load ends. */
export default function FakeWebView({ source, containerStyle, onLoadProgress, onLoad, onError }) {
  function handleFinish() {
    onLoadProgress({ nativeEvent: { progress: 1 } });
    onLoad();
  }

  return (
    <View style={[styles.page, containerStyle]}>
      <Text style={styles.url}>{source.uri}</Text>
      <Button variant="secondary" label="Finish loading" onPress={handleFinish} />
      <Button
        variant="secondary"
        label="Fail to load"
        onPress={() => onError({ nativeEvent: { description: 'net::ERR_NAME_NOT_RESOLVED' } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    backgroundColor: colors.text,
  },
  url: { textAlign: 'center' },
});
