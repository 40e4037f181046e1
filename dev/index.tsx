import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

// Some native modules throw when imported in a browser, so only one of the two roots is evaluated.
/* eslint-disable @typescript-eslint/no-require-imports */
const Root: ComponentType =
  Platform.OS === 'web' ? require('./browser/browser-root').BrowserRoot : require('./phone-root').PhoneRoot;

registerRootComponent(Root);
