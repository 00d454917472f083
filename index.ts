import { registerApp } from './src/runtime/registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

registerApp(createDeviceServices());
