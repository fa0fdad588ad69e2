package jobs

import (
	"context"
	"fmt"
)

const retentionBatchSize = 500

// DeleteExpiredMedia removes clock photos past their retention period, and the images of deleted
// practice projects. An object stays listed in PostgreSQL until storage has confirmed its deletion.
func (t Tasks) DeleteExpiredMedia(ctx context.Context) error {
	pool := t.Pool.WithContext(ctx)
	for expiredCount := retentionBatchSize; expiredCount == retentionBatchSize; {
		if err := pool.Raw("SELECT expire_clock_photos(?, ?)", t.Now(), retentionBatchSize).Scan(&expiredCount).Error; err != nil {
			return err
		}
	}
	for {
		var keys []string
		if err := pool.Raw("SELECT list_media_deletions(?)", retentionBatchSize).Scan(&keys).Error; err != nil || len(keys) == 0 {
			return err
		}
		for _, key := range keys {
			if err := t.Media.Delete(ctx, key); err != nil {
				return fmt.Errorf("delete media object %s: %w", key, err)
			}
			if err := pool.Exec("SELECT complete_media_deletion(?)", key).Error; err != nil {
				return err
			}
		}
	}
}
