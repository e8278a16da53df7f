// Entry of the browser preview.
import './preview/applyFontScale.js';

import { createApp } from '@cercavila/app/createApp.js';
import { registerRootComponent } from 'expo';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { createPreviewDependencies } from './preview/createPreviewDependencies.js';
import './preview/preview.css';

async function startPreview({ user, ...options }) {
  const dependencies = createPreviewDependencies(options);
  if (user) await signInWithEmailAndPassword(dependencies.auth, user.email, user.password);
  globalThis.previewDependencies = dependencies;
  registerRootComponent(createApp(dependencies).App);
}

// A screenshot scene sets previewOptions, and controls the fakes through previewDependencies.
startPreview(globalThis.previewOptions ?? {});
