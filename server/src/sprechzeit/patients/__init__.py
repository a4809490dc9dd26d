"""What requests and bookings have in common: the practice, the account and the named patient."""
