"""Makes the C allocator return large blocks to the operating system."""

import ctypes
import platform

# The parameters of mallopt(3).
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
LARGE_BLOCK_BYTES = 512 * 1024


def configure_allocator() -> None:
    """By default, glibc raises both thresholds to the size of the largest block freed so far.

    After one PIN hash, each thread would then keep the memory of the files that it has handled.
    """
    if platform.libc_ver()[0] == "glibc":
        libc = ctypes.CDLL(None)
        libc.mallopt(M_MMAP_THRESHOLD, LARGE_BLOCK_BYTES)
        libc.mallopt(M_TRIM_THRESHOLD, 2 * LARGE_BLOCK_BYTES)
