import type { components } from '~/services/api/schema';

type Schemas = components['schemas'];

export type AlarmSnapshot = Schemas['AlarmSnapshot'];
export type Command = Schemas['Command'];
export type CommandConfirmation = Schemas['CommandConfirmation'];
export type ConnectionSummary = Schemas['Connection'];
export type DeviceCredentials = Schemas['DeviceCredentials'];
export type DeviceRegistration = Schemas['DeviceRegistration'];
export type DeviceStatus = Schemas['DeviceStatus'];
export type DeviceUpdate = Schemas['DeviceUpdate'];
export type PairingSession = Schemas['PairingSession'];
export type ReportedAlarm = Schemas['AlarmState'];
