import { z } from 'zod';

export const PRINT_ENDPOINT_PATH = '/preview/print';

export const printRequestSchema = z.object({
  html: z.string(),
  page: z.object({ width: z.number(), height: z.number(), margin: z.number() }),
});

export type PrintRequest = z.infer<typeof printRequestSchema>;
