"""Sample fillers for the motif slots of the phrase bank, by space-separated slot names."""

MOTIF_SLOT_TEXTS = {
    "detail toast": ("Rome and waffles", "the way you sing to cats"),
    "quality moment": ("the way you hum songs",),
    "place title": ("Lisbon", "Argentina"),
}
