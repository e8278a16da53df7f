import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme.js';
import Card from './Card.js';

/** A card of rows with a divider between each two. */
export default function ListGroup({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
