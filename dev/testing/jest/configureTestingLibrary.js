import { configure } from '@testing-library/react-native';

// Flows wait for real HTTP responses, which take longer than the default 1 s on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
