import type { Page } from '@playwright/test';

/** The dots or bars that a chart draws. Each is one subpath. */
export const countMarks = (page: Page, testId: 'cumulative-dots' | 'monthly-bars') =>
  page
    .getByTestId(testId)
    .evaluateAll(
      (paths) => paths.flatMap((path) => path.getAttribute('d')?.match(/M/g) ?? []).length
    );
