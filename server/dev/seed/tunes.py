"""Synthesizes the sample music: public-domain melodies with the timbre of a music box."""

import math
import wave
from array import array
from io import BytesIO

SAMPLE_RATE = 16_000
BEAT_S = 0.5
SEMITONES_ABOVE_C5 = {"C": 0, "D": 2, "E": 4, "F": 5, "G": 7, "A": 9}

# Each note is a letter, followed by its length in beats when that is not 1.
ODE_TO_JOY = "E E F G G F E D C C D E E1.5 D.5 D2 E E F G G F E D C C D E D1.5 C.5 C3"
TWINKLE_TWINKLE = "C C G G A A G2 F F E E D D C2 G G F F E E D2 G G F F E E D3"


def synthesize_note(note: str) -> list[int]:
    frequency_hz = 523.25 * 2 ** (SEMITONES_ABOVE_C5[note[0]] / 12)
    duration_s = float(note[1:] or 1) * BEAT_S
    samples = []
    for index in range(int(duration_s * SAMPLE_RATE)):
        time_s = index / SAMPLE_RATE
        phase = math.tau * frequency_hz * time_s
        envelope = min(1, time_s / 0.005, (duration_s - time_s) / 0.03) * math.exp(-3 * time_s)
        samples.append(int(9000 * envelope * (math.sin(phase) + 0.3 * math.sin(2 * phase))))
    return samples


def synthesize_wav(melody: str) -> BytesIO:
    file = BytesIO()
    samples = array("h", (sample for note in melody.split() for sample in synthesize_note(note)))
    with wave.open(file, "wb") as output:
        output.setnchannels(1)
        output.setsampwidth(samples.itemsize)
        output.setframerate(SAMPLE_RATE)
        output.writeframes(samples.tobytes())
    return file
