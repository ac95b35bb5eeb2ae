import { useState, type ReactElement, type ReactNode } from 'react';

import { describeCoverage, listDistinctHelpers } from '../../core/payslip/coverage';
import { getPayslipLanguageName } from '../../core/payslip/languages';
import type { PayslipSource } from '../../core/payslip/payslip';
import type { Helper } from '../../core/schema';
import { useRuntime } from '../../hooks/useRuntime';
import { sharePayslipsPdf, sharePayslipsText } from '../../state/commands/sharing';
import { Banner } from '../Banner';
import { SegmentedField } from '../fields/SegmentedField';
import { BottomSheet } from '../overlays/BottomSheet';
import { ShareOption } from './ShareOption';

interface ShareSheetProps {
  /** Must not be empty. */
  sources: readonly PayslipSource[];
  onClose: () => void;
  /** Further `ShareOption` elements. */
  children?: ReactNode;
}

function getHelperLanguageLabel([helper, ...otherHelpers]: readonly Helper[]): string {
  return helper && otherHelpers.length === 0
    ? getPayslipLanguageName(helper.payslipLanguage)
    : "Each helper's own";
}

/** Offers the payslips of `sources` as a chat message or a PDF. Open while it is mounted. */
export function ShareSheet({ sources, onClose, children }: ShareSheetProps): ReactElement {
  const runtime = useRuntime();
  // Null selects each helper's `payslipLanguage`.
  const [languageOverride, setLanguageOverride] = useState<'en' | null>(null);
  const request = { sources, language: languageOverride ?? undefined };
  const helpers = listDistinctHelpers(sources);

  return (
    <BottomSheet title="Share" subtitle={describeCoverage(sources)} onClose={onClose}>
      {sources.some((source) => source.salaryRecordId === null) ? (
        <Banner message="Pay that isn't closed yet is marked as provisional." />
      ) : null}
      {helpers.some((helper) => helper.payslipLanguage !== 'en') ? (
        <SegmentedField
          label="Payslip language"
          options={[
            { value: null, label: getHelperLanguageLabel(helpers) },
            { value: 'en', label: 'English' },
          ]}
          value={languageOverride}
          onChange={setLanguageOverride}
        />
      ) : null}
      <ShareOption
        icon="chatbubble-ellipses-outline"
        title="Text message"
        subtitle={
          helpers.length > 1 ? "A list of everyone's net pay" : 'Every step, ready for a chat'
        }
        onShare={() => sharePayslipsText(runtime, request)}
        onSuccess={onClose}
      />
      <ShareOption
        icon="document-text-outline"
        title="PDF"
        subtitle={
          sources.length > 1 ? 'A summary and every payslip' : 'An A4 payslip to print and sign'
        }
        onShare={() => sharePayslipsPdf(runtime, request)}
        onSuccess={onClose}
      />
      {children}
    </BottomSheet>
  );
}
