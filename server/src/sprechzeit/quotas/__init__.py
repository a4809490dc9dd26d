"""Daily limits on what one account can send to other people."""
