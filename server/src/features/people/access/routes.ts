import { authenticatorRoutes, authRoutes, clientAccessRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import {
  confirmAuthenticator,
  readAuthenticator,
  removeAuthenticator,
  renewRecoveryCodes,
  startAuthenticator,
} from './authenticator';
import { resendCode } from './challenges';
import { endClientSessions, giveClientSetupCode } from './client-access';
import { readCodeStatus } from './code-status';
import { listDevices, nameDevice, signOut } from './devices';
import { checkPassword, checkSetupCode } from './first-step';
import { changePassword, withOwnPassword } from './own-password';
import { setPassword, verifyCode } from './second-step';

const nothing = (): Record<string, never> => ({});

export const authEndpoints: Endpoint[] = [
  endpoint(authRoutes.signIn, (context, { body }) => checkPassword(context, body)),
  endpoint(authRoutes.verifyCode, (context, { body, http }) =>
    verifyCode(context, body, nameDevice(http.request.headers['user-agent'])),
  ),
  endpoint(authRoutes.resendCode, (context, { body }) => resendCode(context, body.challengeId).then(nothing)),
  endpoint(authRoutes.codeStatus, ({ store }, { query }) => readCodeStatus(store.db, query.challengeId)),
  endpoint(authRoutes.activate, (context, { body }) => checkSetupCode(context, body)),
  endpoint(authRoutes.setPassword, (context, { body, http }) =>
    setPassword(context, body, nameDevice(http.request.headers['user-agent'])),
  ),
  endpoint(authRoutes.confirmPassword, (context, { caller, body }) =>
    withOwnPassword(context, caller, body, async () => nothing()),
  ),
  endpoint(authRoutes.changePassword, (context, { caller, body }) =>
    changePassword(context, caller, body).then(nothing),
  ),
  endpoint(authRoutes.signOut, (context, { caller }) =>
    signOut(context, caller, caller.sessionId).then(nothing),
  ),
  endpoint(authRoutes.devices, (context, { caller, query }) => listDevices(context, caller, query)),
  endpoint(authRoutes.signOutDevice, (context, { caller, params }) =>
    signOut(context, caller, params.id).then(nothing),
  ),
  endpoint(authenticatorRoutes.get, ({ store }, { caller }) => readAuthenticator(store.db, caller)),
  endpoint(authenticatorRoutes.start, (context, { caller, body }) =>
    startAuthenticator(context, caller, body.password),
  ),
  endpoint(authenticatorRoutes.confirm, (context, { caller, body }) =>
    confirmAuthenticator(context, caller, body.code),
  ),
  endpoint(authenticatorRoutes.renewCodes, (context, { caller, body }) =>
    renewRecoveryCodes(context, caller, body),
  ),
  endpoint(authenticatorRoutes.remove, (context, { caller, body }) =>
    removeAuthenticator(context, caller, body).then(nothing),
  ),
  endpoint(clientAccessRoutes.setupCode, (context, { caller, params, body }) =>
    giveClientSetupCode(context, caller, params.id, body),
  ),
  endpoint(clientAccessRoutes.endSessions, (context, { caller, params }) =>
    endClientSessions(context, caller, params.id),
  ),
];
