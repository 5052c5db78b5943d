import type { CallName } from '../../domain/calls/contract';
import { changeContact, register, verifyCode } from './accounts/account';
import { requestCode } from './accounts/codes';
import { deleteAccount } from './accounts/erase';
import { startChat } from './chat/conversation';
import { createOffer, respondOffer } from './chat/offers';
import type { Handler } from './core/server';
import { revealPhone } from './listings/contact';
import { recordView } from './listings/interest';
import { changeListing, editListing, submitListing } from './listings/owner';
import { judgeListing, removeListing } from './moderation/listings';
import { resolveReport } from './moderation/reports';
import { judgeRequest } from './moderation/requests';
import { setSuspension } from './moderation/suspension';
import { missingFrom } from './providers/providers';
import { answerRequest } from './requests/answer';
import { changeRequest, editRequest, submitRequest } from './requests/owner';
import {
  identityImages,
  judgeIdentity,
  submitIdentity,
} from './trust/identity';
import { postReview } from './trust/reviews';
import { buyBoost } from './wallet/buyBoost';
import { topUp } from './wallet/topUp';

export const HANDLERS: { [Name in CallName]: Handler<Name> } = {
  requestCode,
  verifyCode,
  register,
  changeContact,
  deleteAccount,
  submitListing,
  editListing,
  changeListing,
  recordView,
  revealPhone,
  startChat,
  createOffer,
  respondOffer,
  topUp,
  buyBoost,
  submitRequest,
  editRequest,
  changeRequest,
  answerRequest,
  postReview,
  submitIdentity,
  judgeListing,
  judgeRequest,
  judgeIdentity,
  identityImages,
  resolveReport,
  removeListing,
  setSuspension,
  missingProviders: async server => missingFrom(server.providers),
};
