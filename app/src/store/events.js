// What happens to the whole app. Any slice or saga may listen.
import {createAction} from '@reduxjs/toolkit';

const FRAME_PREFIX = 'frame/';

/** The action creator for one type of socket frame; its payload is the frame. */
export const frameReceived = type => createAction(FRAME_PREFIX + type);

export const isFrame = action => action.type.startsWith(FRAME_PREFIX);

/** Frames may have been missed, so whatever is on screen must be fetched again. */
export const connectionRestored = createAction('connectionRestored');

/** Also sent when a stored sign-in is resumed at start-up. */
export const signedIn = createAction('signedIn');
/** Carries 'ended' or 'deleted', unless the user simply chose to sign out. */
export const signedOut = createAction('signedOut');

/** Carries the stored records, by name. */
export const storageRead = createAction('storageRead');
