/** The figure columns, with the widths that the header and the rows share. */
export const COLUMN_WIDTHS = {
  sessions: { flexGrow: 2.1, flexBasis: 0 },
  total: { flexGrow: 3.6, flexBasis: 0 },
  average: { flexGrow: 3.3, flexBasis: 0 },
  winRate: { flexGrow: 2.1, flexBasis: 0 },
} as const;

export const FIGURE_COLUMNS = Object.keys(COLUMN_WIDTHS) as (keyof typeof COLUMN_WIDTHS)[];
