"""What distinguishes the voices and the deliveries."""

from dataclasses import dataclass

from keepsong.engine.composition.model import Delivery, Voice
from keepsong.engine.vocals.flite import Speaker


@dataclass(frozen=True)
class VoiceProfile:
    """A dictionary with integer keys is a curve over frequency in Hz."""

    speaker_weights: dict[Speaker, float]  # The weights sum to 1.
    formant_ratios: dict[int, float]  # Sung formant frequency over the reference speaker's.
    source_db: dict[int, float]  # The voiced spectrum's gain, including the singer's formant.
    noise_db: dict[int, float]  # The aspiration noise in vowels, relative to the envelope.
    vibrato_hz: float


@dataclass(frozen=True)
class DeliveryStyle:
    vibrato_semitones: float  # Peak deviation.
    scoop_probability: float
    brightness_db: float  # Gain of the upper harmonics.
    breathiness_db: float  # Gain of the aspiration noise.
    unstressed_db: float  # Level of unstressed syllables.


VOICE_PROFILES = {
    Voice.FEMALE: VoiceProfile(
        speaker_weights={
            Speaker.AMERICAN_MALE: 0.36,
            Speaker.AMERICAN_FEMALE: 0.42,
            Speaker.SCOTTISH_MALE: 0.22,
        },
        formant_ratios={600: 1.15, 1800: 1.16, 3200: 1.18},
        source_db={150: -6, 400: 0, 1800: -4, 3000: 0, 4200: 1, 7000: -4, 16_000: -20},
        noise_db={0: -28, 250: -22, 2000: -20, 4000: -14, 7000: -6, 11_000: -2},
        vibrato_hz=5.7,
    ),
    Voice.MALE: VoiceProfile(
        speaker_weights={
            Speaker.AMERICAN_MALE: 0.5,
            Speaker.AMERICAN_FEMALE: 0.25,
            Speaker.SCOTTISH_MALE: 0.25,
        },
        formant_ratios={0: 1.0},
        source_db={150: -4, 400: 0, 1800: -2, 2900: 4, 4000: 0, 7000: -6, 16_000: -22},
        noise_db={0: -30, 2000: -26, 4000: -15, 7000: -7, 11_000: -2},
        vibrato_hz=5.3,
    ),
}

DELIVERY_STYLES = {
    Delivery.SUNG: DeliveryStyle(
        vibrato_semitones=0.4,
        scoop_probability=0.45,
        brightness_db=0,
        breathiness_db=0,
        unstressed_db=-1,
    ),
    Delivery.SOFT: DeliveryStyle(
        vibrato_semitones=0.28,
        scoop_probability=0.3,
        brightness_db=-4,
        breathiness_db=4.5,
        unstressed_db=-1,
    ),
    Delivery.RAPPED: DeliveryStyle(
        vibrato_semitones=0,
        scoop_probability=0,
        brightness_db=2,
        breathiness_db=0,
        unstressed_db=-3,
    ),
}
