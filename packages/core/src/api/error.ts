import * as z from 'zod';

/** The body of every error response. Clients branch on `errorCode`; `message` is for developers. */
export const errorResponseSchema = z.object({ errorCode: z.string(), message: z.string() });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
