// Every screen: its address on the web, its title, and its code. The two that
// the app starts on come with it, and the rest are loaded on demand.
import {Loading, Screen} from '../../components';
import {onDemand} from '../../components/onDemand';
import Home from '../Home';
import Welcome from '../Welcome';

function route(path, title, load) {
  const Waiting = () => (
    <Screen title={title}>
      <Loading />
    </Screen>
  );
  return {path, title, component: onDemand(load, Waiting)};
}

// prettier-ignore
export const TABS = {
  Home: {path: 'home', title: 'Home', component: Home},
  Markets: route('markets', 'Markets', () => import('../Markets')),
  History: route('history', 'History', () => import('../History')),
  Alerts: route('alerts', 'Alerts', () => import('../Alerts')),
  Account: route('account', 'Account', () => import('../Account')),
};

// prettier-ignore
export const SIGNED_OUT = {
  Welcome: {path: '', title: 'Welcome', component: Welcome},
  VisitorMarkets: route('markets', 'Markets', () => import('../Markets')),
  SignUp: route('sign-up', 'Sign up', () => import('../SignUp')),
  SignIn: route('sign-in', 'Sign in', () => import('../SignIn')),
};

// prettier-ignore
export const SIGNED_IN = {
  Holding: route('holdings/:asset', 'Holding', () => import('../Holding')),
  HistoryDetail: route('history/:kind/:id', 'Details', () => import('../HistoryDetail')),
  Plan: route('plans/:planId', 'Repeating buy', () => import('../Plan')),
  Statement: route('statement', 'Statement', () => import('../Statement')),
  Tax: route('tax', 'Tax report', () => import('../Tax')),
  SmallBalances: route('small-balances', 'Small balances', () => import('../SmallBalances')),
  Deposit: route('deposit', 'Deposit', () => import('../Deposit')),
  Withdraw: route('withdraw', 'Withdraw', () => import('../Withdraw')),
  PaymentReturn: route('payment/:kind/:id', 'Payment', () => import('../PaymentReturn')),
  Inbox: route('inbox', 'Notifications', () => import('../Inbox')),
  Settings: route('settings', 'Settings', () => import('../Settings')),
  YourData: route('your-data', 'Your data', () => import('../YourData')),
  Verification: route('verification', 'Verification', () => import('../Verification')),
  ConfirmEmail: route('confirm-email', 'Confirm e-mail', () => import('../ConfirmEmail')),
  ChangeEmail: route('change-email', 'Change e-mail', () => import('../ConfirmEmail/AllowChange')),
  Security: route('security', 'Security', () => import('../Security')),
  TwoStep: route('two-step', 'Two-step verification', () => import('../TwoStep')),
  DeleteAccount: route('delete-account', 'Delete account', () => import('../DeleteAccount')),
};

/**
 * Open to everyone. Signing in or out closes them, unless they `stayOpen`. A
 * visitor who signs in from one that `resumes` is brought back to it.
 */
// prettier-ignore
export const PUBLIC = {
  AssetDetail: {...route('markets/:pair', 'Price', () => import('../AssetDetail')), resumes: true},
  Support: {...route('support', 'Support', () => import('../Support')), resumes: true},
  Legal: route('legal', 'Legal', () => import('../Legal')),
  LegalDocument: route('legal/:name', 'Legal document', () => import('../LegalDocument')),
  Fees: route('fees', 'Fees', () => import('../Fees')),
  ForgotPassword: route('forgot-password', 'Forgot password', () => import('../ForgotPassword')),
  ResetPassword: {...route('reset-password', 'Reset password', () => import('../ResetPassword')), stayOpen: true},
  UndoTwoStep: {...route('undo-second-factor', 'Two-step verification', () => import('../ResetPassword')), stayOpen: true},
  Unsubscribe: {...route('unsubscribe', 'E-mails', () => import('../Unsubscribe')), stayOpen: true},
  Outbox: route('outbox', 'Outbox', () => import('../Outbox')),
  NotFound: route('*', 'Not found', () => import('../NotFound')),
};
