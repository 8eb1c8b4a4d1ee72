BYTES_PER_MB = 1024 * 1024

MAX_FILE_SIZE_MB = 50
MAX_IMAGE_EDGE_PX = 2048
MAX_IMAGE_MEGAPIXELS = 80
THUMBNAIL_EDGE_PX = 512
MAX_VIDEO_DURATION_S = 60
# A camera that stops at the limit overruns it by a few frames.
VIDEO_DURATION_TOLERANCE_S = 0.5
# Less than this is what remains of a damaged file.
MIN_AUDIO_DURATION_S = 0.5
