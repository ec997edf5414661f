import type { ServerLocation } from './device.types';

export const serverLocation: ServerLocation = { isEditable: false, suggested: location.origin };
