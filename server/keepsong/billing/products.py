"""The plans and packs on sale. Prices come from the stores."""

from enum import StrEnum

from keepsong.schema import Schema


class PlanId(StrEnum):
    CREATOR = "creator"
    CREATOR_PLUS = "creator_plus"
    STUDIO = "studio"


class Plan(Schema):
    id: PlanId
    name: str
    monthly_credits: int
    rollover_cap: int


class Pack(Schema):
    id: str
    credits: int


PLANS = (
    Plan(id=PlanId.CREATOR, name="Creator", monthly_credits=12, rollover_cap=36),
    Plan(id=PlanId.CREATOR_PLUS, name="Creator Plus", monthly_credits=28, rollover_cap=84),
    Plan(id=PlanId.STUDIO, name="Studio", monthly_credits=45, rollover_cap=135),
)
PACKS = (
    Pack(id="pack_5", credits=5),
    Pack(id="pack_11", credits=11),
    Pack(id="pack_24", credits=24),
)
PLANS_BY_ID: dict[str, Plan] = {plan.id: plan for plan in PLANS}
CREDITS_BY_PRODUCT_ID: dict[str, int] = {
    **{plan.id: plan.monthly_credits for plan in PLANS},
    **{pack.id: pack.credits for pack in PACKS},
}


def find_plan_id(product_id: str | None) -> PlanId | None:
    return PlanId(product_id) if product_id in PLANS_BY_ID else None
