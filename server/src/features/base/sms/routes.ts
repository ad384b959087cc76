import { messageRoutes, smsRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { dismissFailedSms, listClientSms, listFailedSms, resendFailedSms, resendSms } from './log';
import { reword } from './wordings';

export const smsEndpoints: Endpoint[] = [
  endpoint(messageRoutes.reword, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => reword(change, params.id, body)),
  ),
  endpoint(smsRoutes.ofClient, (context, { caller, params, query }) =>
    listClientSms(context, caller.scope, params.id, query),
  ),
  endpoint(smsRoutes.resend, (context, { caller, params }) => resendSms(context, caller, Number(params.id))),
  endpoint(smsRoutes.failed, (context, { caller, query }) => listFailedSms(context, caller.scope, query)),
  endpoint(smsRoutes.resendFailed, (context, { caller }) => resendFailedSms(context, caller)),
  endpoint(smsRoutes.dismissFailed, (context, { caller, body }) =>
    dismissFailedSms(context, caller, body?.seen),
  ),
];
