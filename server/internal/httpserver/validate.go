package httpserver

import (
	"encoding/json"
	"errors"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gofiber/fiber/v3"

	"moyna/server/internal/apperror"
)

// validatedBodyKey is where the generated handlers look for the validated value. Decoding the body
// again would match keys case-insensitively, which would let a variant key bypass validation.
const validatedBodyKey = "x-oapi-codegen-validated-body"

// bodyEncodingHeader replaces Content-Encoding, which React Native on Android drops from a binary request.
const bodyEncodingHeader = "Body-Encoding"

func validateRequest(c fiber.Ctx, operation *openapi3.Operation) error {
	for _, reference := range operation.Parameters {
		if err := validateParameter(c, reference.Value); err != nil {
			return err
		}
	}
	if operation.RequestBody == nil {
		return nil
	}
	mediaTypeName, _, _ := strings.Cut(strings.ToLower(c.Get(fiber.HeaderContentType)), ";")
	mediaType := operation.RequestBody.Value.Content[strings.TrimSpace(mediaTypeName)]
	if mediaType == nil {
		return apperror.New(apperror.UnsupportedMediaType, "Content-Type %q is not supported", mediaTypeName)
	}
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return apperror.New(apperror.UnsupportedMediaType, "request bodies must not have a Content-Encoding")
	}
	if err := inflateBody(c, operation); err != nil {
		return err
	}
	if operation.RequestBody.Value.Content[fiber.MIMEApplicationJSON] == nil {
		return nil
	}
	var body any
	if err := json.Unmarshal(c.Body(), &body); err != nil {
		return apperror.New(apperror.InvalidRequest, "body is not valid JSON: %v", err)
	}
	c.Locals(validatedBodyKey, body)
	return validateValue("body", mediaType.Schema.Value, body)
}

// inflateBody decompresses the body of an operation that allows it, within the limit of an uncompressed one.
func inflateBody(c fiber.Ctx, operation *openapi3.Operation) error {
	encoding := c.Get(bodyEncodingHeader)
	if encoding == "" {
		return nil
	}
	if encoding != "deflate" || operation.Extensions["x-accepts-deflate"] != true {
		return apperror.New(apperror.UnsupportedMediaType, "%s %q is not supported", bodyEncodingHeader, encoding)
	}
	body, err := c.Request().BodyInflateWithLimit(maxBodyByteCount)
	if err != nil {
		return apperror.New(apperror.InvalidRequest, "body does not inflate to at most %d bytes: %v", maxBodyByteCount, err)
	}
	c.Request().SetBody(body)
	return nil
}

// validateParameter checks a path or query parameter. The contract's are strings, integers or booleans.
func validateParameter(c fiber.Ctx, parameter *openapi3.Parameter) error {
	switch {
	case parameter.In == openapi3.ParameterInPath:
		if validateValue(parameter.Name, parameter.Schema.Value, c.Params(parameter.Name)) != nil {
			return fiber.ErrNotFound
		}
	case parameter.In == openapi3.ParameterInQuery && (parameter.Required || c.Query(parameter.Name) != ""):
		text := c.Query(parameter.Name)
		if number, err := strconv.Atoi(text); err == nil && parameter.Schema.Value.Type.Is(openapi3.TypeInteger) {
			return validateValue(parameter.Name, parameter.Schema.Value, number)
		}
		if _, err := strconv.ParseBool(text); err == nil && parameter.Schema.Value.Type.Is(openapi3.TypeBoolean) {
			return nil
		}
		return validateValue(parameter.Name, parameter.Schema.Value, text)
	}
	return nil
}

func validateValue(name string, schema *openapi3.Schema, value any) error {
	err := schema.VisitJSON(value, openapi3.VisitAsRequest())
	if err == nil {
		return nil
	}
	if schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err); isSchemaError {
		path := strings.Join(append([]string{name}, schemaError.JSONPointer()...), ".")
		return apperror.New(apperror.InvalidRequest, "%s: %s", path, schemaError.Reason)
	}
	return apperror.New(apperror.InvalidRequest, "%s: %v", name, err)
}
