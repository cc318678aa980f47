import {createAction} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {request} from '../utils/api';
import {defineSlice} from './defineSlice';

const initialState = {
  items: [],
  nextCursor: null,
  unreadUnloaded: 0,
  isLoaded: false,
  banners: [],
  permission: 'undetermined',
  deviceToken: null,
};

const newestFirst = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);
const countUnread = items => items.filter(({read}) => !read).length;

/** A reply may be older than what we hold, so nothing is dropped or made unread again. */
function merged(held, fetched) {
  const byId = new Map(held.map(item => [item.id, item]));
  for (const item of fetched) {
    if (!byId.get(item.id)?.read) byId.set(item.id, item);
  }
  return [...byId.values()].sort(newestFirst);
}

export const notificationsSlice = defineSlice({
  name: 'notifications',
  initialState,
  cached: ['items', 'nextCursor', 'unreadUnloaded', 'isLoaded', 'deviceToken'],
  shared: ['permission', 'deviceToken'],
  reducers: {
    notificationArrived(state, {payload: notification}) {
      state.items = merged(state.items, [notification]);
    },
    // Older pages are let go: more than a page may have arrived since they were loaded.
    firstPageFetched(state, {payload: {items, nextCursor, unreadCount}}) {
      const oldest = nextCursor && items.at(-1);
      const recent = state.items.filter(
        item =>
          !oldest || item.id === oldest.id || newestFirst(item, oldest) < 0,
      );
      state.items = merged(recent, items);
      state.nextCursor = nextCursor;
      state.unreadUnloaded = Math.max(0, unreadCount - countUnread(items));
      state.isLoaded = true;
    },
    nextPageFetched(state, {payload: {items, nextCursor}}) {
      state.items = merged(state.items, items);
      state.nextCursor = nextCursor;
      state.unreadUnloaded = Math.max(
        0,
        state.unreadUnloaded - countUnread(items),
      );
    },
    /** Carries the ids, or nothing for all. */
    markedRead(state, {payload: ids}) {
      for (const item of state.items)
        item.read ||= ids?.includes(item.id) ?? true;
      if (!ids) state.unreadUnloaded = 0;
    },
    bannerRaised(state, {payload: notification}) {
      state.banners.unshift(notification);
    },
    bannersDismissed(state) {
      state.banners = [];
    },
    permissionLearned(state, {payload: permission}) {
      state.permission = permission;
    },
    deviceTokenMade(state, {payload: token}) {
      state.deviceToken = token;
    },
  },
});

export const {
  bannerRaised,
  bannersDismissed,
  deviceTokenMade,
  notificationArrived,
  permissionLearned,
} = notificationsSlice.actions;
const {firstPageFetched, markedRead, nextPageFetched} =
  notificationsSlice.actions;

export const notificationOpened = createAction('notifications/opened');

export const selectInbox = state => state.notifications;
export const selectBanners = state => state.notifications.banners;
export const selectIsPermissionDenied = state =>
  state.notifications.permission === 'denied';

export const useUnreadCount = () =>
  useSelector(
    ({notifications}) =>
      notifications.unreadUnloaded + countUnread(notifications.items),
  );

export const fetchNotifications = () => async dispatch =>
  dispatch(firstPageFetched(await request({url: '/notifications'})));

export const fetchOlderNotifications = () => async (dispatch, getState) => {
  const cursor = selectInbox(getState()).nextCursor;
  const page = await request({url: '/notifications', params: {cursor}});
  // The same page may have been asked for twice, or the list reloaded meanwhile.
  if (selectInbox(getState()).nextCursor === cursor)
    dispatch(nextPageFetched(page));
};

/** Marks these ids as read, or without them everything. */
export const markRead = ids => async dispatch => {
  await request({url: '/notifications/read', method: 'POST', data: {ids}});
  dispatch(markedRead(ids));
};
