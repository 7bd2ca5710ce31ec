// Package storage keeps media files in an S3 bucket.
package storage

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/smithy-go"

	"moyna/server/internal/apperror"
)

// Config holds the S3 settings. An empty Endpoint selects Amazon S3.
type Config struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Bucket is one S3 bucket.
type Bucket struct {
	client *s3.Client
	name   *string
}

// Object is a file, or a part of one if ContentRange is set.
type Object struct {
	Body         []byte
	ContentRange string
}

// New returns a client without connecting.
func New(config Config) *Bucket {
	options := s3.Options{
		Region: config.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}, nil
		}),
		// S3-compatible stores reject the checksums that the client otherwise adds.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = &config.Endpoint
		options.UsePathStyle = true
	}
	return &Bucket{client: s3.New(options), name: &config.Bucket}
}

// PutObject stores body under key.
func (bucket *Bucket) PutObject(ctx context.Context, key, contentType string, body []byte) error {
	_, err := bucket.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: bucket.name, Key: &key, ContentType: &contentType, Body: bytes.NewReader(body),
	})
	if err != nil {
		return wrapUnavailable(fmt.Errorf("put S3 object key=%s: %w", key, err))
	}
	return nil
}

// ListKeys returns the set of stored keys.
func (bucket *Bucket) ListKeys(ctx context.Context) (map[string]bool, error) {
	keys := map[string]bool{}
	paginator := s3.NewListObjectsV2Paginator(bucket.client, &s3.ListObjectsV2Input{Bucket: bucket.name})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return nil, fmt.Errorf("list S3 bucket=%s: %w", *bucket.name, err)
		}
		for _, object := range page.Contents {
			keys[aws.ToString(object.Key)] = true
		}
	}
	return keys, nil
}

// GetObject reads key. byteRange is an HTTP Range value, or empty for the whole file.
func (bucket *Bucket) GetObject(ctx context.Context, key, byteRange string) (Object, error) {
	input := &s3.GetObjectInput{Bucket: bucket.name, Key: &key}
	if byteRange != "" {
		input.Range = &byteRange
	}
	output, err := bucket.client.GetObject(ctx, input)
	if err != nil {
		return Object{}, convertGetError(err, key, byteRange)
	}
	defer func() { _ = output.Body.Close() }()
	body, err := io.ReadAll(output.Body)
	if err != nil {
		return Object{}, convertGetError(err, key, byteRange)
	}
	return Object{Body: body, ContentRange: aws.ToString(output.ContentRange)}, nil
}

func convertGetError(err error, key, byteRange string) error {
	if apiError, isAPIError := errors.AsType[smithy.APIError](err); isAPIError {
		switch apiError.ErrorCode() {
		case "NoSuchKey":
			return apperror.New(apperror.NotFound, "file %q does not exist", key)
		case "InvalidRange":
			return apperror.New(apperror.InvalidRange, "range %q is outside the file", byteRange)
		}
	}
	return wrapUnavailable(err)
}

func wrapUnavailable(cause error) error {
	return apperror.New(apperror.Unavailable, "file storage is unavailable").WithCause(cause)
}
