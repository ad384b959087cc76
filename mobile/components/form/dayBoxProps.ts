import type { Day } from '@lending/core';

export interface DayBoxProps {
  label: string;
  value: Day | null | undefined;
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
  invalid?: boolean;
  disabled?: boolean;
}
