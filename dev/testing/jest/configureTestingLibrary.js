import { configure } from '@testing-library/react-native';

// Flows wait for real HTTP responses, which take longer than the default 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// Those responses update the app at any moment, so React must not expect each update inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
