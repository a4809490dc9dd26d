"""Positions as points in space.

The straight line between two points grows with their distance over the surface, so the database
can sort by distance with integer arithmetic and no trigonometry.
"""

import math
from typing import NamedTuple

CENTIMETRES_PER_KM = 100_000
EARTH_RADIUS_CM = 6371 * CENTIMETRES_PER_KM
BAND_HEIGHT_CM = 2 * CENTIMETRES_PER_KM


class Point(NamedTuple):
    """Centimetres from the centre of the earth. In Germany, y runs east and z runs north."""

    x: int
    y: int
    z: int


def to_point(lat: float, lng: float) -> Point:
    lat_radians, lng_radians = math.radians(lat), math.radians(lng)
    parallel_radius = EARTH_RADIUS_CM * math.cos(lat_radians)
    return Point(
        round(parallel_radius * math.cos(lng_radians)),
        round(parallel_radius * math.sin(lng_radians)),
        round(EARTH_RADIUS_CM * math.sin(lat_radians)),
    )


def get_band(z: int) -> int:
    return z // BAND_HEIGHT_CM


def to_chord_length(distance_km: float) -> int:
    angle = distance_km * CENTIMETRES_PER_KM / EARTH_RADIUS_CM
    return round(2 * EARTH_RADIUS_CM * math.sin(angle / 2))


def to_distance_km(squared_chord_length: int) -> float:
    angle = 2 * math.asin(math.sqrt(squared_chord_length) / (2 * EARTH_RADIUS_CM))
    return angle * EARTH_RADIUS_CM / CENTIMETRES_PER_KM
