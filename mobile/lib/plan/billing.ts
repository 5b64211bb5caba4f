// What the app asks of a store's billing.
import type { Entitlement, ProductId } from '@chart-viewer/core'

export interface Product {
  id: ProductId
  /** As the store formats it, or null where no money is charged. */
  price: string | null
}

/** Each call rejects when the store fails. */
export interface Billing {
  getProducts(): Promise<Product[]>
  purchase(productId: ProductId): Promise<Entitlement | 'cancelled'>
  restore(): Promise<Entitlement>
  getEntitlement(): Promise<Entitlement>
}
