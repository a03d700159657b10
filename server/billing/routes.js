import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../platform/parseInput.js';
import { redeemReceipt } from './actions.js';

const receiptSchema = z.object({ receipt: z.string().min(1) });

export function createBillingRoutes(context) {
  const router = Router();

  router.post('/billing/receipts', async (request, response) => {
    const { receipt } = parseInput(receiptSchema, request.body);
    response.json(await redeemReceipt(context, request.user.id, receipt));
  });

  return router;
}
