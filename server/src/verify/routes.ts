import { z } from 'zod';
import { networkOf } from '../http/rate-limit';
import { route } from '../http/route';
import { verifyPage } from './page';
import { judgeSerial } from './service';

const MAX_TYPED_LENGTH = 200;

export const verifyRoutes = [
  route({
    method: 'get',
    path: '/verify',
    summary: "The public page behind a label's QR code; 404 for an unknown serial",
    access: 'public',
    // Whatever the address holds, its reader gets a page and never the API's JSON.
    query: z.object({ s: z.coerce.string().default('').meta({ maxLength: MAX_TYPED_LENGTH }) }),
    reply: ['text/html'],
    refusals: ['too_many_attempts'],
    async handle(call) {
      const typed = call.query.s.trim().slice(0, MAX_TYPED_LENGTH);
      const outcome = await judgeSerial(call, typed, networkOf(call.request.ip));
      return verifyPage(call.settings.agencyName, typed, outcome);
    },
  }),
];
