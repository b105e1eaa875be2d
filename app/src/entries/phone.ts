import { registerRootComponent } from 'expo';
import { createPhoneDevice } from '../device/phone';
import { createApp } from '../shell/create-app';

// When a geofence wakes the app, this file runs and nothing is ever rendered.
registerRootComponent(createApp(createPhoneDevice()));
