from enum import StrEnum


class PracticeKind(StrEnum):
    DOCTOR = "doctor"
    PHYSIO = "physio"
    INSURER = "insurer"
    SELFHELP = "selfhelp"
    OTHER = "other"


class FederalState(StrEnum):
    BB = "BB"
    BE = "BE"
    BW = "BW"
    BY = "BY"
    HB = "HB"
    HE = "HE"
    HH = "HH"
    MV = "MV"
    NI = "NI"
    NW = "NW"
    RP = "RP"
    SH = "SH"
    SL = "SL"
    SN = "SN"
    ST = "ST"
    TH = "TH"


class AbsenceReason(StrEnum):
    HOLIDAY = "holiday"
    ILLNESS = "illness"
    OTHER = "other"


class WaitingLevel(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"
    CLOSED = "closed"


class OpenState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    ABSENT = "absent"
    PUBLIC_HOLIDAY = "publicHoliday"
    UNKNOWN = "unknown"
