import * as accounts from '@set-defteri/domain/accounts';
import { downloadClosing } from '@set-defteri/domain/closings';
import { getCredits } from '@set-defteri/domain/credits';
import * as drive from '@set-defteri/domain/drive';
import { checkDuplicates } from '@set-defteri/domain/duplicates';
import { getHistory } from '@set-defteri/domain/history';
import { markNotificationsRead } from '@set-defteri/domain/notifications';
import { receiveAppleNotification, redeemPurchase } from '@set-defteri/domain/purchases';
import { forgetPushDevice, registerPushDevice } from '@set-defteri/domain/push';
import { adoptScannedReceipt, downloadReceipt, uploadReceipt } from '@set-defteri/domain/receipts';
import * as reports from '@set-defteri/domain/reports';
import { downloadScanPicture, getScanResults, retryScan, uploadScan } from '@set-defteri/domain/scans';
import { getServices } from '@set-defteri/domain/services';
import { getLastSync, moveAdvance, sendInvitation, sync } from '@set-defteri/domain/sync';
import { newId } from '@set-defteri/domain/test/production';
import { DRIVE_CALLBACK_PATH } from '../../src/ports/drive';
import * as on from './subjects';

const OWNER = 'owner';
const CONCERNED = 'owner member';
const CREW = 'owner member teammate';
const SIGNED_IN = `${CREW} invited removed stranger`;
const ANYONE = `${SIGNED_IN} nobody`;

export const nameOf = ({ method, path, pattern = path }) => `${method} ${pattern}`;

const page = (path, pattern = path) => ({ method: 'GET', path, pattern });
const newAddress = () => `${newId()}@example.com`;
const sending = (body, answer?) => () => ({ body, answer });
const password = 'not the password';

/**
 * Who may use each route, and the request, which is about the member's rows. Beside the request may stand
 * `answer`, the code that those who are let in get for it, or `shows`, which tells their reply from an empty one.
 */
export const ROUTES = [
  [page('/'), ANYONE],
  [page('/app'), ANYONE],
  [page('/app/'), ANYONE],
  [page('/app/index.html'), ANYONE],
  [page('/app/projects', '/app/*'), ANYONE],
  [page('/app/assets/main.js', '/app/assets/*'), ANYONE],
  [page('/delete-account'), ANYONE],
  [page('/.well-known/apple-app-site-association'), ANYONE],
  [page('/.well-known/assetlinks.json'), ANYONE],
  [page('/health'), ANYONE],
  [page('/ready'), ANYONE],
  [page('/openapi.json'), ANYONE],
  [page(DRIVE_CALLBACK_PATH), ANYONE],
  [getServices, ANYONE],
  [accounts.signUp, ANYONE, () => ({ body: { email: newAddress(), password } })],
  [accounts.signIn, ANYONE, () => ({ body: { email: newAddress(), password }, answer: 'credentials_wrong' })],
  [accounts.refreshSession, ANYONE, sending({ refreshToken: 'made-up' }, 'refresh_refused')],
  [accounts.signOut, ANYONE, sending({ refreshToken: 'made-up' })],
  [accounts.requestPasswordReset, ANYONE, () => ({ body: { email: newAddress() } })],
  [accounts.resetPassword, ANYONE, sending({ token: 'made-up', password }, 'link_expired')],
  [
    receiveAppleNotification,
    ANYONE,
    () => ({ params: { environment: 'production' }, body: { signedPayload: '' }, answer: 'store_off' }),
  ],

  [accounts.requestEmailCode, SIGNED_IN],
  [accounts.proveEmail, SIGNED_IN, sending({ code: '000000' })],
  [accounts.updateAccount, SIGNED_IN, sending({ language: 'tr' })],
  [accounts.changePassword, SIGNED_IN, sending({ currentPassword: password, password }, 'password_wrong')],
  [accounts.deleteAccount, SIGNED_IN, sending({ password }, 'password_wrong')],
  [getCredits, SIGNED_IN],
  [redeemPurchase, SIGNED_IN, sending({ store: 'apple', proof: 'made-up' }, 'store_off')],
  [drive.startDriveConnection, SIGNED_IN, sending({ from: 'phone' })],
  [drive.finishDriveConnection, SIGNED_IN, sending({ handle: 'made-up' }, 'drive_link_expired')],
  [drive.getDriveStatus, SIGNED_IN],
  [drive.disconnectDrive, SIGNED_IN],
  [registerPushDevice, SIGNED_IN, sending({ service: 'fcm', token: 'made-up' })],
  [forgetPushDevice, SIGNED_IN],
  [markNotificationsRead, SIGNED_IN, sending({ ids: [] })],

  [sync, CREW, on.pulling(({ teammate }) => teammate)],
  [sync, CONCERNED, on.pulling(({ member }) => ({ id: member.user.email }))],
  ...Object.values(on.MONEY_ROWS).flatMap((row) => [
    [sync, CONCERNED, on.pulling(row)],
    [getHistory, CONCERNED, async (people) => ({ params: { subjectId: (await row(people)).id } })],
  ]),
  [getHistory, CONCERNED, ({ member }) => ({ params: { subjectId: member.id } })],
  [
    getLastSync,
    OWNER,
    ({ teammate }) => ({ params: { membershipId: teammate.id }, shows: ({ syncedAt }) => syncedAt }),
  ],
  [sendInvitation, OWNER, ({ projectId }) => ({ body: { projectId, email: newAddress() } })],
  [moveAdvance, OWNER, on.moving(({ member }) => member.requests(100), 'approved')],
  [moveAdvance, 'member', on.moving(on.MONEY_ROWS.advance, 'received')],
  [checkDuplicates, CREW, sending({ papers: [] })],

  [uploadReceipt, CONCERNED, on.awaitedReceipt],
  ...['original', 'picture', 'thumbnail'].map((as) => [downloadReceipt, CONCERNED, on.storedReceipt(as)]),
  [downloadClosing, CONCERNED, async (people) => ({ params: { closingId: (await on.MONEY_ROWS.closing(people)).id } })],

  // Until it is confirmed, a scan is its taker's alone.
  [uploadScan, CREW, on.photo],
  [retryScan, 'member', on.scan],
  [downloadScanPicture, 'member', on.scan],
  [getScanResults, 'member', on.scanResult],
  [adoptScannedReceipt, 'member', on.scannedReceipt],

  [reports.listTemplates, OWNER],
  [reports.uploadTemplate, OWNER, () => on.FORM],
  [reports.getTemplate, OWNER, on.template()],
  [reports.getTemplateSheet, OWNER, on.template(({ sheet }) => ({ query: { name: sheet } }))],
  [reports.confirmMapping, OWNER, on.template((mapping) => ({ body: mapping }))],
  [reports.renameTemplate, OWNER, on.template(sending({ name: 'Yeni form' }))],
  [reports.deleteTemplate, OWNER, on.template()],
  [reports.listReports, OWNER],
  [reports.orderReport, OWNER, on.order],
  [reports.downloadReport, OWNER, on.report],
  [reports.downloadReportReceipts, OWNER, on.report],
];
