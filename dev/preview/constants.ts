/** The performance mark set after the preview loads its database and before it renders the app. */
export const APP_RENDER_MARK = 'app-render';

/** Dispatching this event on `window` shakes the device. */
export const SHAKE_EVENT = 'shake';
