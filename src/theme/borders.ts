import { COLORS } from './colors';
import { BORDER_WIDTH } from './spacing';

export const BORDER = { borderWidth: BORDER_WIDTH, borderColor: COLORS.border } as const;
export const TOP_BORDER = { borderTopWidth: BORDER_WIDTH, borderColor: COLORS.border } as const;
