import type { AppError } from '../errors';
import type { DeviceLocale } from '../locale';
import { BACKUP_MESSAGES } from './backupMessages';
import type { MessageTable } from './messageTable';
import { MONEY_MESSAGES } from './moneyMessages';
import { RULE_MESSAGES } from './ruleMessages';
import { SYSTEM_MESSAGES } from './systemMessages';

const MESSAGES: MessageTable<AppError> = {
  ...BACKUP_MESSAGES,
  ...MONEY_MESSAGES,
  ...RULE_MESSAGES,
  ...SYSTEM_MESSAGES,
};

/** Returns the words that users see for `error`. */
export function describeError(error: AppError, locale: DeviceLocale): string {
  // TypeScript cannot correlate the table entry with the union member that selected it.
  const formatMessage = MESSAGES[error.code] as (error: AppError, locale: DeviceLocale) => string;
  return formatMessage(error, locale);
}
