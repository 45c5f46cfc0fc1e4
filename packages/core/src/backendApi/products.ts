import { z } from 'zod';

export const UNLOCK_PRODUCT_ID = 'unlock';
export const TOKEN_PACK_IDS = ['tokens_50', 'tokens_200', 'tokens_600'] as const;
export const PRODUCT_IDS = [UNLOCK_PRODUCT_ID, ...TOKEN_PACK_IDS] as const;

export const productIdSchema = z.enum(PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

export const PRODUCT_TOKEN_COUNTS: Record<ProductId, number> = {
  unlock: 0,
  tokens_50: 50,
  tokens_200: 200,
  tokens_600: 600,
};

export function isProductId(value: unknown): value is ProductId {
  return productIdSchema.safeParse(value).success;
}

export const STORE_IDS = ['apple', 'google', 'stripe'] as const;
export type StoreId = (typeof STORE_IDS)[number];

export const productPriceSchema = z.object({
  productId: productIdSchema,
  /** Formatted with its currency: "$4.99". */
  displayPrice: z.string(),
});
export type ProductPrice = z.infer<typeof productPriceSchema>;

export const purchaseProofSchema = z.object({
  store: z.enum(STORE_IDS),
  productId: productIdSchema,
  /** Apple's signed transaction, Google's purchase token or the id of a Stripe Checkout Session. */
  purchaseToken: z.string().regex(/^\w[\w.-]{0,20000}$/),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const purchaseStatusSchema = z.enum(['granted', 'pending', 'cancelled', 'refunded']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;
