import {createAction} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {BY_CURSOR, api, follows, tagsOf} from './api';
import {defineSlice} from './defineSlice';

const {endpoints, useInboxInfiniteQuery, useMarkReadMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      /** `{items, unreadCount}`: the first page, for the bell and the banners. */
      latestNotifications: build.query({
        query: () => '/notifications',
        providesTags: follows('notification'),
      }),
      inbox: build.infiniteQuery({
        query: ({pageParam: cursor}) => ({
          url: '/notifications',
          params: {cursor},
        }),
        infiniteQueryOptions: BY_CURSOR,
        providesTags: follows('notification'),
      }),
      /** Takes the ids, or nothing for all. */
      markRead: build.mutation({
        query: ids => ({
          url: '/notifications/read',
          method: 'POST',
          data: {ids},
        }),
        invalidatesTags: tagsOf('notification'),
      }),
    }),
  });

export {useInboxInfiniteQuery, useMarkReadMutation};
export const {latestNotifications, markRead} = endpoints;

const countUnread = items => items.filter(({read}) => !read).length;

export const keptNotifications = {
  name: 'notifications',
  endpoint: latestNotifications,
  toRecord: ({items, unreadCount}) => ({
    items,
    unreadUnloaded: unreadCount - countUnread(items),
    isLoaded: true,
  }),
  fromRecord: ({items, unreadUnloaded, isLoaded}) =>
    isLoaded && {items, unreadCount: unreadUnloaded + countUnread(items)},
};

export const notificationsSlice = defineSlice({
  name: 'notifications',
  initialState: {banners: [], permission: 'undetermined', deviceToken: null},
  cached: ['deviceToken'],
  shared: ['permission', 'deviceToken'],
  reducers: {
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
  permissionLearned,
} = notificationsSlice.actions;

export const notificationOpened = createAction('notifications/opened');

const selectLatest = latestNotifications.select();

/** Undefined until this device has seen the inbox once. */
export const selectLatestNotifications = state =>
  selectLatest(state).data?.items;
export const selectBanners = state => state.notifications.banners;
export const selectDeviceToken = state => state.notifications.deviceToken;
export const selectIsPermissionDenied = state =>
  state.notifications.permission === 'denied';

export const useUnreadCount = () =>
  useSelector(state => selectLatest(state).data?.unreadCount ?? 0);
