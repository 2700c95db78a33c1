"""AAC encoding, in overlapping segments that run in parallel.

An AAC-LC packet depends on the previous one only for the window of their overlap.
One segment can therefore continue with the next after any packet to which both gave one window.
"""

import math
from collections.abc import Iterator
from concurrent.futures import Executor
from functools import reduce
from pathlib import Path

import av
import numpy as np

from keepsong.engine.audio import SAMPLE_RATE, Audio

Packet = av.Packet[av.stream.Stream]
# Packets in order, keyed by their first frame.
Segment = dict[int, Packet]

PACKET_FRAME_COUNT = 1024
# A multiple of the number of threads, so that they finish together.
SEGMENT_COUNT = 8
MIN_SEGMENT_PACKET_COUNT = 220
OVERLAP_FRAME_COUNT = 24 * PACKET_FRAME_COUNT
# At each end of a segment, this many packets are affected by the silence beyond it.
EDGE_PACKET_COUNT = 3
# At this bit rate, the encoder's bit-saving tools only add time, coding error and peak overshoot.
CODEC_OPTIONS = {
    "b": "272k",
    "cutoff": "16500",
    "aac_coder": "fast",
    "aac_is": "0",
    "aac_ms": "0",
    "aac_pns": "0",
    "aac_tns": "0",
}
# ISO/IEC 14496-3: channel_pair_element 0 with common_window. The high four bits of the next byte
# are a reserved bit, window_sequence and window_shape.
COMMON_WINDOW_BYTE = 0b001_0000_1


def start_encoding(audio: Audio, executor: Executor) -> Iterator[Segment]:
    """Submit the segments of stereo audio to executor. The result waits for each in turn."""
    packet_count = math.ceil(audio.shape[1] / PACKET_FRAME_COUNT / SEGMENT_COUNT)
    hop = max(MIN_SEGMENT_PACKET_COUNT, packet_count) * PACKET_FRAME_COUNT
    starts = range(0, max(1, audio.shape[1] - OVERLAP_FRAME_COUNT), hop)
    parts = [audio[:, start : start + hop + OVERLAP_FRAME_COUNT] for start in starts]
    return executor.map(_encode_segment, parts, starts)


def write_m4a(segments: Iterator[Segment], output_path: Path) -> None:
    """Write segments to an MP4 file that can play while it downloads."""
    packets = reduce(_join_segments, segments).values()
    with av.open(f"file:{output_path}", "w", "ipod", {"movflags": "+faststart"}) as container:
        stream = container.add_stream("aac", SAMPLE_RATE, CODEC_OPTIONS, layout="stereo")
        for packet in packets:
            packet.stream = stream
            container.mux(packet)


def _encode_segment(audio: Audio, start: int) -> Segment:
    frame = av.AudioFrame.from_ndarray(np.ascontiguousarray(audio), "fltp", "stereo")
    frame.sample_rate, frame.pts = SAMPLE_RATE, start
    encoder = av.CodecContext.create("aac", "w")
    encoder.sample_rate, encoder.format, encoder.layout = SAMPLE_RATE, frame.format, frame.layout
    encoder.options = dict(CODEC_OPTIONS)
    return {packet.pts or 0: packet for packet in encoder.encode(frame) + encoder.encode(None)}


def _join_segments(first: Segment, second: Segment) -> Segment:
    candidates = sorted(first.keys() & second.keys())[EDGE_PACKET_COUNT:-EDGE_PACKET_COUNT]
    # A late join gives the second encoder's rate control the most time to settle.
    last_pts = max(candidates, key=lambda pts: (_have_same_window(first[pts], second[pts]), pts))
    return first | {pts: packet for pts, packet in second.items() if pts > last_pts}


def _have_same_window(first: Packet, second: Packet) -> bool:
    first_bytes, second_bytes = bytes(first), bytes(second)
    has_common_window = first_bytes[0] == second_bytes[0] == COMMON_WINDOW_BYTE
    return has_common_window and first_bytes[1] >> 4 == second_bytes[1] >> 4
