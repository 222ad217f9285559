import express, { Router } from 'express';
import { deleteAccount } from '../auth/accounts.js';
import { normalizeEmail, redeemCode, sendCode } from '../auth/codes.js';
import { getMailboxAddress } from '../config.js';
import { matchesSchema } from '../contract.js';
import { LANGUAGES, resolveLanguage } from '../locales/index.js';
import { prepareErrorResponse } from '../middleware/errors.js';
import {
  renderCodeForm,
  renderDeletionResult,
  renderEmailForm,
} from '../pages/accountDeletion.js';
import { renderPrivacyPage } from '../pages/privacy.js';
import { Problem } from '../problems.js';
import { findUserId } from '../queries/accounts.js';

const PURPOSE = 'accountDeletion';

const getLanguage = request =>
  resolveLanguage(
    request.query.language ?? request.acceptsLanguages(LANGUAGES),
  );

const getFormValue = ({ body }, name) =>
  typeof body?.[name] === 'string' ? body[name].trim() : '';

const readEmail = request => {
  const email = getFormValue(request, 'email');
  if (!matchesSchema('EmailAddress', email)) {
    throw new Problem('validation_failed', { fields: ['email'] });
  }
  return normalizeEmail(email);
};

const createErrorHandler = renderForm => (error, request, response, _next) => {
  const problem = prepareErrorResponse(error, response);
  response.send(
    renderForm({
      language: getLanguage(request),
      email: getFormValue(request, 'email'),
      errorCode: problem.code,
    }),
  );
};

/** The public pages that the app stores link to. They need no JavaScript. */
export const createPageRouter = dependencies => {
  const { config, database, limits } = dependencies;
  const contactEmail = getMailboxAddress(config.mailFrom);
  const parseForm = express.urlencoded({ limit: limits.authBodyByteCount });

  const requestDeletionCode = async (request, response) => {
    const email = readEmail(request);
    const language = getLanguage(request);
    await sendCode(dependencies, {
      email,
      purpose: PURPOSE,
      language,
      ip: request.ip,
    });
    response.send(renderCodeForm({ language, email }));
  };

  const confirmDeletion = async (request, response) => {
    const email = readEmail(request);
    const code = getFormValue(request, 'code');
    await redeemCode(dependencies, {
      email,
      purpose: PURPOSE,
      code,
      ip: request.ip,
    });
    const userId = await findUserId(database, email);
    if (userId) {
      await deleteAccount(dependencies, userId);
    }
    response.send(
      renderDeletionResult({
        language: getLanguage(request),
        email,
        hadAccount: Boolean(userId),
      }),
    );
  };

  return Router()
    .get('/privacy', (request, response) => {
      response.send(
        renderPrivacyPage({ language: getLanguage(request), contactEmail }),
      );
    })
    .get(
      ['/delete-account', '/delete-account/confirm'],
      (request, response) => {
        response.send(renderEmailForm({ language: getLanguage(request) }));
      },
    )
    .post(
      '/delete-account',
      parseForm,
      requestDeletionCode,
      createErrorHandler(renderEmailForm),
    )
    .post(
      '/delete-account/confirm',
      parseForm,
      confirmDeletion,
      createErrorHandler(renderCodeForm),
    );
};
