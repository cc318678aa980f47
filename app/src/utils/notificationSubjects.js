import {goTo, showPair} from './navigation';

const inHistory = kind => id =>
  id ? goTo('HistoryDetail', {kind, id}) : goTo('History', {tab: kind});

const SUBJECTS = {
  order: {icon: 'swap-horizontal', open: inHistory('orders')},
  deposit: {icon: 'tray-arrow-down', open: inHistory('deposits')},
  withdrawal: {icon: 'tray-arrow-up', open: inHistory('withdrawals')},
  alert: {icon: 'bell-ring-outline', open: showPair},
  kyc: {icon: 'shield-account-outline', open: () => goTo('Verification')},
  support: {
    icon: 'lifebuoy',
    open: ticket => goTo('Support', {tab: 'messages', ticket}),
  },
};

const PLAN = {icon: 'repeat', open: planId => goTo('Plan', {planId})};

const subjectOf = ({type, kind}) =>
  kind?.startsWith('order.plan_') ? PLAN : SUBJECTS[type];

export const iconOf = notification => subjectOf(notification).icon;

export const goToSubject = notification =>
  subjectOf(notification).open(notification.subjectId);
