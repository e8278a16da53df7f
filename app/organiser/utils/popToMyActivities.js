/** Closes a root screen and shows My activities, with Account beneath it also in an unopened tab. */
export function popToMyActivities(navigation, params) {
  navigation.popTo('Tabs', {
    screen: 'AccountTab',
    params: { screen: 'MyActivities', initial: false, pop: true, params },
  });
}
