// How the server learns a caller's plan. A store's receipt check plugs in here, as its billing does in the app.
import { entitlementSchema, NO_ENTITLEMENT, type Entitlement } from '@chart-viewer/core'

export interface PlanVerifier {
  getEntitlement(proof: string | null): Promise<Entitlement>
}

/** Believes what the app's local billing says. */
export const localPlanVerifier: PlanVerifier = {
  async getEntitlement(proof) {
    try {
      return entitlementSchema.parse(JSON.parse(proof ?? ''))
    } catch {
      return NO_ENTITLEMENT
    }
  },
}
