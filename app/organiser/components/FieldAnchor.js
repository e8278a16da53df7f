import { createContext, useContext } from 'react';
import { View } from 'react-native';

/** Holds the `anchors` of useErrorScroll. */
export const FieldAnchorContext = createContext(null);

/** Marks the position to which the form scrolls when the field `name` is invalid. */
export default function FieldAnchor({ name, children }) {
  const anchors = useContext(FieldAnchorContext);
  function registerView(view) {
    if (view) anchors.set(name, view);
    else anchors.delete(name);
  }
  return (
    <View ref={registerView} collapsable={false}>
      {children}
    </View>
  );
}
